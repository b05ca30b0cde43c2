import { z } from 'zod';

export interface RequestPart {
  text?: string;
  /** `data` is base64. */
  inlineData?: { mimeType: string; data: string };
  speechMetadata?: { style: string };
}

/** The body of `generateContent`. Temperature and its kin are absent: current models ignore or reject them. */
export interface GenerateRequest {
  contents: { role?: 'user' | 'model'; parts: RequestPart[] }[];
  systemInstruction?: { parts: { text: string }[] };
  generationConfig?: {
    responseMimeType?: 'application/json';
    responseJsonSchema?: object;
    thinkingConfig?: { thinkingLevel: 'LOW' | 'MEDIUM' | 'HIGH' };
    maxOutputTokens?: number;
    responseModalities?: ('TEXT' | 'AUDIO' | 'IMAGE')[];
    speechConfig?: { voiceConfig: { prebuiltVoiceConfig: { voiceName: string } } };
    imageConfig?: { aspectRatio: string };
    audioTranscriptionConfig?: { languageCodes?: string[]; wordTimestamp?: boolean };
  };
}

const partSchema = z.object({
  text: z.string().optional(),
  thought: z.boolean().optional(),
  inlineData: z.object({ mimeType: z.string(), data: z.string() }).optional(),
  audioTranscription: z
    .object({
      text: z.string().optional(),
      words: z
        .array(
          z.object({
            word: z.string().default(''),
            startOffset: z.string().optional(),
            endOffset: z.string().optional(),
          }),
        )
        .optional(),
    })
    .optional(),
});
export type ReplyPart = z.infer<typeof partSchema>;

export const generateReplySchema = z.object({
  candidates: z
    .array(
      z.object({
        content: z.object({ parts: z.array(partSchema).optional() }).optional(),
        finishReason: z.string().optional(),
      }),
    )
    .optional(),
  promptFeedback: z.object({ blockReason: z.string().optional() }).optional(),
});

export const modelPageSchema = z.object({
  models: z.array(z.object({ name: z.string(), supportedGenerationMethods: z.array(z.string()).optional() })),
  nextPageToken: z.string().optional(),
});

const envelopeSchema = z.object({
  error: z.object({
    message: z.string().default(''),
    status: z.string().optional(),
    details: z
      .array(
        z.object({
          reason: z.string().optional(),
          retryDelay: z.string().optional(),
          violations: z.array(z.object({ quotaId: z.string().optional() })).optional(),
        }),
      )
      .catch([]),
  }),
});

/** The envelope sometimes comes inside an array. */
export const errorReplySchema = z.union([
  envelopeSchema,
  z.tuple([envelopeSchema], z.unknown()).transform(([first]) => first),
]);
