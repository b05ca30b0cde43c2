import { type Question, showDialog } from '@/contexts/overlays';

const confirm = (question: Question): Promise<boolean> =>
  new Promise((answer) => showDialog({ kind: 'question', ...question, answer }));

/** Asks a yes-or-no question above every screen. Closing it counts as no. */
export const useConfirm = () => confirm;
