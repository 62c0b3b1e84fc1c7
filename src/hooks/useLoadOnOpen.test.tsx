import { render } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { launchStore } from '../../test/helpers/launchStore';
import { FirstFrameContext } from './useIsFirstFrame';
import { useLoadOnOpen } from './useLoadOnOpen';

function LoadingScreen({ loadRecords }) {
  useLoadOnOpen(loadRecords);
  return null;
}

async function renderFirstFrame() {
  const { store } = await launchStore();
  const thunk = jest.fn();
  const loadRecords = jest.fn(() => thunk);

  function createFrame(isFirstFrame) {
    return (
      <Provider store={store}>
        <FirstFrameContext value={isFirstFrame}>
          <LoadingScreen loadRecords={loadRecords} />
        </FirstFrameContext>
      </Provider>
    );
  }

  const { rerender } = render(createFrame(true));
  return { thunk, renderNextFrame: () => rerender(createFrame(false)) };
}

it('loads nothing in the first frame', async () => {
  const { thunk } = await renderFirstFrame();

  expect(thunk).not.toHaveBeenCalled();
});

it('loads once over the later frames', async () => {
  const { thunk, renderNextFrame } = await renderFirstFrame();

  renderNextFrame();
  renderNextFrame();

  expect(thunk).toHaveBeenCalledTimes(1);
});
