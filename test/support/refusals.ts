export async function expectRefusal(attempt, reason) {
  await expect(attempt).rejects.toMatchObject({ reason });
}
