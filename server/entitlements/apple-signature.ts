import { createHash, X509Certificate } from 'node:crypto';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';

// Node lists no certificate extensions, so Apple's two markers are found by their DER encoding.
/** 1.2.840.113635.100.6.11.1 */
const LEAF_MARKER = Buffer.from('060a2a864886f76364060b01', 'hex');
/** 1.2.840.113635.100.6.2.1 */
const INTERMEDIATE_MARKER = Buffer.from('060a2a864886f76364060201', 'hex');

const isSignedBy = (subject: X509Certificate, issuer: X509Certificate): boolean =>
  issuer.ca && subject.checkIssued(issuer) && subject.verify(issuer.publicKey);

const isValidAt = (certificate: X509Certificate, instantMs: number): boolean =>
  Date.parse(certificate.validFrom) <= instantMs && instantMs <= Date.parse(certificate.validTo);

/** The payload of a JWS from the App Store. Throws unless its chain ends at the pinned root. */
export async function readAppleSigned(jws: string, rootSha256: string): Promise<unknown> {
  const payload = decodeJwt(jws);
  const chain = (decodeProtectedHeader(jws).x5c ?? []).map(
    (base64) => new X509Certificate(Buffer.from(base64, 'base64')),
  );
  const [leaf, intermediate, root] = chain;
  const isTrusted =
    leaf &&
    intermediate &&
    root &&
    chain.length === 3 &&
    createHash('sha256').update(root.raw).digest('hex') === rootSha256 &&
    isSignedBy(intermediate, root) &&
    isSignedBy(leaf, intermediate) &&
    intermediate.raw.includes(INTERMEDIATE_MARKER) &&
    leaf.raw.includes(LEAF_MARKER) &&
    chain.every((certificate) => isValidAt(certificate, Number(payload.signedDate)));
  if (!isTrusted) {
    throw new Error(
      "The App Store's reply does not carry Apple's certificates. Is APPLE_ROOT_SHA256 right?",
    );
  }
  await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
  return payload;
}
