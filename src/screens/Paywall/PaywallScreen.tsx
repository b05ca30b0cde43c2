import { Pending } from '@/components';

export const PaywallScreen = () => <Pending />;
