import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { FlatList, Modal, TextInput } from 'react-native';
import { object } from 'yup';

// A module runs when it is first used, so naming it is enough. Several screens share these.
const LIBRARIES = [
  () => FlatList,
  () => TextInput,
  () => Modal,
  () => useForm,
  () => yupResolver,
  () => object,
];

// A press or a frame gets its turn between two modules.
const PAUSE_MS = 4;

/** Runs the modules of these `screens` one by one, so that none delays its first opening. */
export function warmUp(screens) {
  const waiting = [...LIBRARIES, ...Object.keys(screens).map((name) => () => screens[name])];
  let timer;
  function next() {
    waiting.shift()();
    if (waiting.length) timer = setTimeout(next, PAUSE_MS);
  }
  timer = setTimeout(next, PAUSE_MS);
  return () => clearTimeout(timer);
}
