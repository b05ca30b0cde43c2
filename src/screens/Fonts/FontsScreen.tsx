import { Pending } from '@/components';

export const FontsScreen = () => <Pending />;
