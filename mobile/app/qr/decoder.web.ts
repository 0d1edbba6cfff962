import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/** Left alone, the decoder that expo-camera uses in a browser would fetch its code from a third party. */
export async function prepareDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });
}
