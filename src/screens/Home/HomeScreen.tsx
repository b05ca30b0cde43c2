import { Pending } from '@/components';

export const HomeScreen = () => <Pending />;
