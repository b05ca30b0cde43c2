import { PAGE, type Page } from './page';
import { type Line, widthOf } from './wrap';

export const MARGIN = 48;
/** Below it there is only the footer. */
const BOTTOM = PAGE.height - 64;
/** Where the baseline lies in a line's height. */
const BASELINE = 0.72;

/** Lines that start at `left`, or end at `right`. */
export type Column = { lines: Line[] } & ({ left: number } | { right: number });

export const heightOf = (lines: Line[]): number => lines.reduce((sum, line) => sum + line.height, 0);

export function placeLine(page: Page, line: Line, column: { left: number } | { right: number }, top: number) {
  let x = 'left' in column ? column.left : column.right - widthOf(line.runs);
  for (const run of line.runs) {
    page.runs.push({ ...run, x, y: top + line.height * BASELINE });
    x += run.width;
  }
}

/** Fills pages from top to bottom. */
export function createFlow() {
  let page: Page = { boxes: [], runs: [] };
  let y = MARGIN;

  const flow = {
    pages: [page],
    /** Sets what repeats at the top of each further page. */
    onNewPage: undefined as (() => void) | undefined,

    skip: (height: number) => void (y += height),

    /** Starts a page unless this much is left on the present one. */
    reserve(height: number) {
      if (y + height <= BOTTOM) return;
      page = { boxes: [], runs: [] };
      flow.pages.push(page);
      y = MARGIN;
      flow.onNewPage?.();
    },

    /** Fills from `left` to the right margin, behind what comes next. */
    box: (left: number, height: number, color: string) =>
      void page.boxes.push({ x: left, y, width: PAGE.width - MARGIN - left, height, color }),

    /** Sets columns side by side, and goes on over the page's end where they are that long. */
    columns(...columns: Column[]) {
      const waiting = columns.map((column) => [...column.lines]);
      while (waiting.some((lines) => lines.length)) {
        flow.reserve(Math.max(...waiting.map((lines) => lines[0]?.height ?? 0)));
        const ends = waiting.map((lines, index) => {
          let top = y;
          while (lines[0] && top + lines[0].height <= BOTTOM) {
            placeLine(page, lines[0], columns[index]!, top);
            top += lines.shift()!.height;
          }
          return top;
        });
        y = Math.max(...ends);
      }
    },
  };
  return flow;
}
