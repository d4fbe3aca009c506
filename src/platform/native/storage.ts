import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../types';

/** Android cannot read a value above about 2 MB. android/gradle.properties sets the total limit. */
export const storage: KeyValueStorage = AsyncStorage;
