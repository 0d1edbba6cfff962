import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { cache } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { AxiosError } from 'axios';
import { renderPart } from '@/testing/render';
import { http } from '@/utils/http';
import { DataDownload } from './DataDownload';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  const files = new Map();
  function File(...parts) {
    const uri = parts.join('/');
    const write = (bytes) => files.set(uri, bytes);
    return { uri, exists: files.has(uri), create: () => write([]), write, delete: () => files.delete(uri) };
  }
  return { File, Paths: { cache: 'cache' }, cache: files };
});

const FILE = '\ufeff{"intro":"はじめまして"}';

async function download(
  status,
  text,
  headers = { 'content-disposition': 'attachment; filename="my-data.json"' },
) {
  await renderPart(<DataDownload />);
  http.defaults.adapter = async (config) => {
    const data = Uint8Array.from(Buffer.from(text)).buffer;
    const response = {
      status,
      data,
      headers: { ...headers, 'content-type': 'application/json; charset=utf-8' },
      config,
    };
    if (status === 200) return response;
    throw new AxiosError('Refused', undefined, config, undefined, response);
  };
  fireEvent.press(screen.getByText('Download my data'));
}

test('the file reaches the share sheet byte for byte, and no copy stays', async () => {
  let shared;
  shareAsync.mockImplementation(async (uri) => void (shared = Buffer.from(cache.get(uri)).toString()));
  await download(200, FILE);
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith('cache/my-data.json', { mimeType: 'application/json' }),
  );
  expect(shared).toBe(FILE);
  await waitFor(() => expect(cache.size).toBe(0));
});

test('a share sheet that fails says so, and leaves no copy either', async () => {
  shareAsync.mockRejectedValue(new Error('No space'));
  await download(200, FILE);
  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(cache.size).toBe(0);
});

test('a refusal is shown in the server’s words, and is not saved', async () => {
  await download(429, JSON.stringify({ code: 'RATE_LIMITED', message: 'Too many exports' }), {});
  expect(await screen.findByText('Too many exports')).toBeOnTheScreen();
  expect(shareAsync).not.toHaveBeenCalled();
});
