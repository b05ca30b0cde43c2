/**
 * Runs the tasks on several lanes at once and yields their results in task order. Lane `n` takes every
 * `laneCount`th task from `n`, and pauses once `buffer` of its results are waiting. The first failure is thrown
 * when its turn comes; leaving the loop early stops every lane before it returns.
 */
export async function* inLanes<Task, Result>(
  tasks: readonly Task[],
  { laneCount, buffer }: { laneCount: number; buffer: number },
  run: (task: Task, lane: number) => AsyncIterable<Result>,
): AsyncGenerator<Result> {
  type Step = { result: Result } | 'taskDone';

  async function* stepsOf(lane: number): AsyncGenerator<Step, void> {
    for (let index = lane; index < tasks.length; index += laneCount) {
      for await (const result of run(tasks[index]!, lane)) yield { result };
      yield 'taskDone';
    }
  }

  const readers = Array.from({ length: laneCount }, (_, lane) => {
    const steps = stepsOf(lane);
    const source: UnderlyingDefaultSource<Step> = {
      async pull(controller) {
        const step = await steps.next();
        if (step.done) controller.close();
        else controller.enqueue(step.value);
      },
      cancel: async () => void (await steps.return()),
    };
    return new ReadableStream(source, { highWaterMark: buffer }).getReader();
  });

  try {
    for (let index = 0; index < tasks.length; index++) {
      const reader = readers[index % laneCount]!;
      for (let step = await reader.read(); typeof step.value === 'object'; step = await reader.read()) {
        yield step.value.result;
      }
    }
  } finally {
    await Promise.allSettled(readers.map((reader) => reader.cancel()));
  }
}
