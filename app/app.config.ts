import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = { name: 'Cabas', slug: 'cabas', scheme: 'cabas', userInterfaceStyle: 'automatic', web: { output: 'single' } };

export default config;
