import { Pending } from '@/components';

export const ScriptsScreen = () => <Pending />;
