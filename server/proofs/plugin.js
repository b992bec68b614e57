export default async function proofs() {}
