import { createNativeServices } from '@/nativeServices';
import { registerApp } from '@/registerApp';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createPreviewServices } from './previewServices';

const API_PORT = 8000;

// The dev server runs on the computer that serves this bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const apiUrl = `http://${host}:${API_PORT}`;

registerApp(Platform.OS === 'web' ? createPreviewServices(apiUrl) : createNativeServices(apiUrl));
