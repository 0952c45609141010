import {act, renderHook} from '@testing-library/react-native';
import {useAsyncAction} from '../../src/hooks/useAsyncAction';

it('ignores a call while another is pending', async () => {
  const performAction = jest.fn(async () => {});
  const {result} = renderHook(() => useAsyncAction(performAction));
  const {runAction} = result.current;
  await act(() => Promise.all([runAction(), runAction()]));

  expect(performAction).toHaveBeenCalledTimes(1);
});
