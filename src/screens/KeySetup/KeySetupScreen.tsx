import { Pending } from '@/components';

export const KeySetupScreen = () => <Pending />;
