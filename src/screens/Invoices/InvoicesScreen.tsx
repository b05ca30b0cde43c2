import { Pending } from '@/components';

export const InvoicesScreen = () => <Pending />;
