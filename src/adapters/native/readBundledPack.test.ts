import {Asset} from 'expo-asset';
import {File, Paths} from 'expo-file-system';
import {readBundledPack} from './readBundledPack';

jest.mock('../practicePackAssets', () => ({
  PRACTICE_PACK_ASSETS: {pt: 1, en: 2, es: 3},
}));
jest.mock('expo-asset', () => ({Asset: {fromModule: jest.fn()}}));

beforeEach(() => {
  Asset.fromModule.mockReset().mockImplementation(assetId => ({
    downloadAsync: async () => {
      const file = new File(Paths.cache, `${assetId}.pack`);
      await file.write(JSON.stringify({assetId}));
      return {localUri: file.uri};
    },
  }));
});

it("parses the local copy of the language's asset", async () => {
  expect(await readBundledPack('es')).toEqual({assetId: 3});
});

it('starts no copy while another read is in progress', async () => {
  let copyCountDuringRead;
  jest.spyOn(File.prototype, 'json').mockImplementationOnce(async () => {
    copyCountDuringRead = Asset.fromModule.mock.calls.length;
  });

  await Promise.all([readBundledPack('pt'), readBundledPack('pt')]);

  expect(copyCountDuringRead).toBe(1);
});
