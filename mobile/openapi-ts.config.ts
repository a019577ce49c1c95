import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: '../backend/api/openapi.yaml',
  output: 'services/api/generated',
  plugins: [{ name: '@hey-api/client-axios', throwOnError: true }, '@tanstack/react-query'],
});
