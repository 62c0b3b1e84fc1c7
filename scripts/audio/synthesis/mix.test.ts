import { addSamples, mixLayers } from './mix';

it('addSamples wraps samples past the end to the start', () => {
  const target = new Float32Array(4);

  addSamples(target, Float32Array.of(1, 2, 3), 1, 3);

  expect([...target]).toEqual([2, 3, 0, 1]);
});

it('mixLayers scales each layer to its rms', () => {
  const loud = Float32Array.of(8, 8);
  const quiet = Float32Array.of(0.25, -0.25);

  const [left] = mixLayers([
    { sound: [loud, loud], rms: 1 },
    { sound: [quiet, quiet], rms: 0.5 },
  ]);

  expect([...left]).toEqual([1.5, 0.5]);
});
