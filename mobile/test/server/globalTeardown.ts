export default async function tearDownServer(): Promise<void> {
  await globalThis.devServer?.stop();
}
