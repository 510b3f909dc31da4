import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT, type JWTPayload } from 'jose';
import { createAppleVerifier } from '../src/billing/appleVerifier.ts';

export const APP_STORE_APP = { bundleId: 'com.example.evenstep', appAppleId: 1234567890 };

const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const ASN1_NULL = new Uint8Array([5, 0]);
const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };

type Issuer = { subject: string; privateKey: CryptoKey };

async function createCertificate(subject: string, extensions: Extension[], issuer?: Issuer) {
  const { publicKey, privateKey } = await crypto.subtle.generateKey(ALGORITHM, true, [
    'sign',
    'verify',
  ]);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: new Date('2026-01-01'),
    notAfter: new Date('2030-01-01'),
    signingAlgorithm: ALGORITHM,
    signingKey: issuer?.privateKey ?? privateKey,
    publicKey,
    extensions,
  });
  return { subject, privateKey, der: Buffer.from(certificate.rawData) };
}

/** Creates a certificate chain shaped like Apple's, and the real verifier for its root. */
export async function createAppStoreSigner({ leafOid = LEAF_OID } = {}) {
  const authority = new BasicConstraintsExtension(true);
  const root = await createCertificate('CN=Test Root', [authority]);
  const intermediate = await createCertificate(
    'CN=Test Intermediate',
    [authority, new Extension(INTERMEDIATE_OID, false, ASN1_NULL)],
    root,
  );
  const leaf = await createCertificate(
    'CN=Test Leaf',
    [new Extension(leafOid, false, ASN1_NULL)],
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));

  return {
    rootCertificate: root.der,
    verifier: createAppleVerifier({ ...APP_STORE_APP, rootCertificate: root.der }),
    signPayload: (payload: JWTPayload) =>
      new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey),
  };
}
