import { parseApiUrl } from './src/config/apiUrl';
import { createCrashlyticsReporter } from './src/platform/crashlyticsReporter';
import { createNativeServices } from './src/platform/nativeServices';
import { registerApp } from './src/registerApp';

const crashReporter = createCrashlyticsReporter();
const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL);

registerApp(apiUrl, createNativeServices(apiUrl, crashReporter));
