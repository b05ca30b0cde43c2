import { z } from 'zod';

/** What a tap opens: a ready project's transcript, else the queue. */
export const targetSchema = z.object({ projectId: z.string(), ready: z.boolean() });
export type Target = z.infer<typeof targetSchema>;

export interface Message {
  title: string;
  body: string;
  target: Target;
}
