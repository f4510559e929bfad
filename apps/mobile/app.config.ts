import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Dermomap',
  slug: 'dermomap',
  scheme: 'dermomap',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  web: { output: 'single', bundler: 'metro' },
  experiments: { baseUrl: '/app' },
  plugins: [['expo-router', { asyncRoutes: { web: true, default: false }, sitemap: false }]],
};

export default config;
