// A task that a reviewed proof completed was dated from the review, by which it would now read as late.
// It is dated from the capture, as later ones are. Its events and its driver's shift stay as they were.

export async function up(db) {
  const rows = await db
    .selectFrom('pods')
    .innerJoin('tasks', 'tasks.id', 'pods.taskId')
    .select(['pod', 'task'])
    .where('status', '=', 'completed')
    .where('pod', 'like', '%"reviewedAt":"%')
    .execute();
  for (const row of rows) {
    const [pod, task] = [JSON.parse(row.pod), JSON.parse(row.task)];
    if (pod.state !== 'accepted' || pod.reviewedAt !== task.finishedAt) continue;
    const finishedAt = Math.max(
      Date.parse(task.startedAt ?? task.acceptedAt ?? task.createdAt),
      Math.min(Date.parse(pod.capturedAt), Date.parse(pod.receivedAt)),
    );
    const redated = { finishedAt, task: JSON.stringify({ ...task, finishedAt: new Date(finishedAt) }) };
    await db.updateTable('tasks').set(redated).where('id', '=', task.id).execute();
    await db
      .updateTable('assignments')
      .set({ ...redated, task: null })
      .where('taskId', '=', task.id)
      .where('status', '=', 'completed')
      .execute();
  }
}
