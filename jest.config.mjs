const swc = ['@swc/jest', { jsc: { target: 'es2022', transform: { react: { runtime: 'automatic' } } } }];

export default {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      roots: ['<rootDir>/core', '<rootDir>/server', '<rootDir>/till'],
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: process.env.TEST_DATABASE_URL ? [] : ['\\.pg\\.test\\.ts$'],
      transform: { '\\.[jt]sx?$': swc },
      transformIgnorePatterns: ['/node_modules/(?!(.*/node_modules/)?(cookie|content-disposition)/)'],
    },
  ],
};
