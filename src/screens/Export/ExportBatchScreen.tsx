import { Pending } from '@/components';

export const ExportBatchScreen = () => <Pending />;
