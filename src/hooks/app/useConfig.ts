import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type Config, getConfig } from '@/api/config';

import { createRequiredContext } from './createRequiredContext';

/** Signed-in screens mount only after the config has loaded, so `useConfig` always has a value. */
export const [ConfigContext, useConfig] = createRequiredContext<Config>('ConfigContext');

export function useConfigQuery(): UseQueryResult<Config> {
  return useQuery({ queryKey: ['config'], queryFn: getConfig, meta: { isEssential: true } });
}
