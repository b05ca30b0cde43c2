import { KitSection } from '@/components/kits/KitSection';
import { useEditor } from '../../editor';

export const SavedSection = () => <KitSection session={useEditor().session} />;
