import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '@/services/types';

// The database name is part of the stored format: changing it orphans every pending upload.
export const keyValueStorage: KeyValueStorage = createAsyncStorage('skyfolio');
