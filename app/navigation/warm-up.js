import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { FlatList, Modal, TextInput } from 'react-native';
import { object } from 'yup';
import { styleTasks } from '@/context/palette';

// A module runs when it is first used, so naming it is enough. Several screens share these.
const LIBRARIES = [
  () => FlatList,
  () => TextInput,
  () => Modal,
  () => useForm,
  () => yupResolver,
  () => object,
];

// A press or a frame gets its turn after this much work.
const SLICE_MS = 5;

function* tasksFor(screens, palette) {
  yield* LIBRARIES;
  for (const name of Object.keys(screens)) yield () => screens[name];
  yield* styleTasks(palette);
}

/** Runs the modules of these `screens` and builds their styles, so that neither delays an opening. */
export function warmUp(screens, palette) {
  const tasks = tasksFor(screens, palette);
  let timer;
  function work() {
    const start = performance.now();
    do {
      const { value: task } = tasks.next();
      if (!task) return;
      task();
    } while (performance.now() - start < SLICE_MS);
    timer = setTimeout(work);
  }
  timer = setTimeout(work);
  return () => clearTimeout(timer);
}
