import { act, screen } from '@testing-library/react-native';
import { renderPart } from '@/testing/render';
import { showToast } from '@/utils/toast';

afterEach(() => jest.useRealTimers());

test('a toast that comes just as the last one ends has its whole time', async () => {
  await renderPart(null);
  jest.useFakeTimers();
  act(() => showToast('danger', 'First'));
  act(() => {
    jest.advanceTimersByTime(3990);
    showToast('success', 'Second');
    jest.advanceTimersByTime(20);
  });
  expect(screen.getByText('Second')).toBeTruthy();
  act(() => jest.advanceTimersByTime(4000));
  expect(screen.queryByText('Second')).toBeNull();
});
