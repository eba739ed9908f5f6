import type { CallInput, CallName } from '@foreword/domain/market';

import { useQuery } from '@tanstack/react-query';

import { useServices } from '../services/context';

export function useMarket<Name extends CallName>(name: Name, input: CallInput<Name>) {
  const { market } = useServices();
  return useQuery({ queryKey: [name, input], queryFn: () => market.ask(name, input) });
}
