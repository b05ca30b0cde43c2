import type { Responder } from '../types';

/** Draws the same sunset whatever is asked, inside the chatter and code fence that models add. */
export const responder: Responder = {
  matches: ({ body }) => body.systemInstruction?.parts[0]?.text.includes('vector illustrator') ?? false,

  answer({ prompt }) {
    const [width = 0, height = 0] = /viewBox="0 0 (\d+) (\d+)"/.exec(prompt)!.slice(1).map(Number);
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">
  <defs><linearGradient id="sky" x2="0" y2="1">
    <stop offset="0" stop-color="#5b21b6"/><stop offset="0.7" stop-color="#fb923c"/>
  </linearGradient></defs>
  <rect width="${width}" height="${height}" fill="url(#sky)"/>
  <circle cx="${width / 2}" cy="${height / 2}" r="220" style="fill: #fde047"/>
  <path d="M0 ${height * 0.6} q${width / 4} -60 ${width / 2} 0 t${width / 2} 0 V${height} H0z" fill="#0e7490"/>
</svg>`;
    return { parts: [{ text: `Here is the illustration:\n\`\`\`svg\n${svg}\n\`\`\`` }] };
  },
};
