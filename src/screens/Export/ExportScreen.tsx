import { Pending } from '@/components';

export const ExportScreen = () => <Pending />;
