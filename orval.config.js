module.exports = {
  matine: {
    input: './server/openapi.json',
    output: {
      target: './src/services/api/generated/api.ts',
      client: 'axios-functions',
      urlEncodeParameters: true,
      override: {
        mutator: {path: './src/services/api/apiClient.ts', name: 'sendRequest'},
        enumGenerationType: 'union',
      },
    },
  },
};
