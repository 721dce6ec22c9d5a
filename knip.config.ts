import type { KnipConfig } from 'knip';

// knip evaluates app.config.ts to find the Expo plugins, and that file requires this variable.
process.env.API_URL ??= 'https://api.example.com';

export default {
  entry: ['dev/index.tsx', 'dev/metro.config.js', 'react-native.config.js'],
  project: ['*.{js,ts}', '{src,dev,e2e,scripts,bench}/**/*.{ts,tsx}'],
  ignoreWorkspaces: ['dev'],
  ignoreIssues: { 'src/api/generated/**': ['types'] },
  // app.config.ts adds this plugin only to a build with Firebase.
  ignoreDependencies: ['expo-build-properties'],
  ignoreBinaries: ['poetry'],
  ignoreExportsUsedInFile: { interface: true, type: true },
  playwright: {
    config: ['playwright*.config.ts'],
    entry: ['e2e/*.spec.ts', 'e2e/{benchmarks,screenshots}/*.ts'],
  },
} satisfies KnipConfig;
