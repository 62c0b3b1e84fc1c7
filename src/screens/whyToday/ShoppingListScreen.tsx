import { useCallback, type ReactElement } from 'react';
import { ErrorNotice } from '../../components/ErrorNotice';
import { StackScreen } from '../../components/screen/StackScreen';
import { useSaveStatus } from '../../hooks/useSaveStatus';
import { useAppDispatch } from '../../store/hooks';
import { toggleShoppingTick } from '../../store/thunks/shopping';
import { ShoppingList } from './ShoppingList';

export function ShoppingListScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { hasSaveFailed, observeSave } = useSaveStatus();
  const toggleItem = useCallback(
    (name: string) => observeSave(dispatch(toggleShoppingTick(name))),
    [dispatch, observeSave],
  );
  return (
    <StackScreen
      title="Shopping list"
      footer={hasSaveFailed && <ErrorNotice />}
    >
      <ShoppingList onToggle={toggleItem} />
    </StackScreen>
  );
}
