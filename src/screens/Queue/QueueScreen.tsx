import { Pending } from '@/components';

export const QueueScreen = () => <Pending />;
