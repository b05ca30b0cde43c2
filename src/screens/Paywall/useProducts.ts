import { useEffect, useState } from 'react';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useLoaded } from '@/hooks/useLoaded';
import { billingOf } from '@/services/billing';
import { planOf } from '@/services/plan';

/** What is for sale. The plan is read again too, since another device may have bought Pro already. */
export function useProducts() {
  const workspace = useWorkspace();
  const newLoad = () => () => billingOf(workspace).getProducts();
  const [load, setLoad] = useState(newLoad);
  const { value: products, error } = useLoaded(load);
  useEffect(() => void planOf(workspace).refresh(), [workspace]);
  return { products, error, retry: () => setLoad(newLoad) };
}
