import { useMutation, useQuery } from '@tanstack/react-query';

import { useCurrentGroup } from '@/hooks/useGroups';
import {
  getPaymentInfoOptions,
  setPaymentInfoMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';

export function usePaymentInfo() {
  return useQuery(getPaymentInfoOptions({ path: { groupId: useCurrentGroup().id } }));
}

export function useSetPaymentInfo() {
  return useMutation({ ...setPaymentInfoMutation(), meta: { invalidates: ['getPaymentInfo'] } });
}
