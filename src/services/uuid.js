import { randomUUID } from 'expo-crypto';

export const newUuid = () => randomUUID();
