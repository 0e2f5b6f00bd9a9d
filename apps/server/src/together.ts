/**
 * As `Promise.all`, but it waits for the others when one fails, so that nothing of a failed job runs
 * after it was undone. Statements that start together cost one round trip to PostgreSQL.
 */
export async function together<Tasks extends [] | unknown[]>(
    tasks: Tasks,
): Promise<{ -readonly [Index in keyof Tasks]: Awaited<Tasks[Index]> }> {
    await Promise.allSettled(tasks);
    return Promise.all(tasks);
}
