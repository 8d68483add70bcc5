import { toHex } from '@exodus/bytes/hex.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Alert } from 'react-native';

import { createFileStore } from './createFileStore';
import { NativeDatePicker } from './NativeDatePicker';
import { openDatabase } from './openDatabase';
import type { CoreServices, Dialog } from '../services/coreServices';

function showDialog<Value>({ title, message, buttons }: Dialog<Value>): Promise<Value> {
  return new Promise((resolve) => {
    const alertButtons = buttons.map(({ label, value, style }) => ({
      text: label,
      style,
      onPress: () => resolve(value),
    }));
    Alert.alert(title, message, alertButtons);
  });
}

async function computeSha256(bytes: Uint8Array): Promise<string> {
  const hash = await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes));
  return toHex(new Uint8Array(hash));
}

export function createCoreServices(): CoreServices {
  return {
    language: getLocales()[0].languageCode === 'sv' ? 'sv' : 'en',
    openDatabase,
    files: createFileStore(),
    keyValueStorage: AsyncStorage,
    getTime: Date.now,
    createId: () => randomUUID().toLowerCase(),
    computeSha256,
    showDialog,
    DatePicker: NativeDatePicker,
  };
}
