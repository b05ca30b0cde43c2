import { Pending } from '@/components';

export const InvoiceEditorScreen = () => <Pending />;
