import { createHash, generateKeyPairSync, type KeyObject, sign } from 'node:crypto';

// Node can read certificates but not make them, so the few DER forms that X.509 needs are here.

function der(tag: number, ...parts: Buffer[]) {
  const body = Buffer.concat(parts);
  const size = body.length;
  const length = size < 128 ? [size] : size < 256 ? [0x81, size] : [0x82, size >> 8, size & 255];
  return Buffer.concat([Buffer.from([tag, ...length]), body]);
}

const sequence = (...parts: Buffer[]) => der(0x30, ...parts);
const integer = (value: number) => der(0x02, Buffer.from([value]));
const yearStart = (year: number) => der(0x17, Buffer.from(`${year % 100}0101000000Z`));

function oid(dotted: string) {
  const [first, second, ...rest] = dotted.split('.').map(Number) as [number, number, ...number[]];
  const base128 = (arc: number, more = 0): number[] => [
    ...(arc > 127 ? base128(arc >> 7, 128) : []),
    (arc & 127) | more,
  ];
  return der(0x06, Buffer.from([first * 40 + second, ...rest.flatMap((arc) => base128(arc))]));
}

const nameOf = (commonName: string) =>
  sequence(der(0x31, sequence(oid('2.5.4.3'), der(0x0c, Buffer.from(commonName)))));

const ECDSA_WITH_SHA256 = sequence(oid('1.2.840.10045.4.3.2'));
const IS_CA = sequence(oid('2.5.29.19'), der(0x04, sequence(der(0x01, Buffer.from([255])))));
const marker = (dotted: string) => sequence(oid(dotted), der(0x04, der(0x05)));

interface Holder {
  name: string;
  privateKey: KeyObject;
}

function certify(name: string, extensions: Buffer[], issuer?: Holder, endYear = 2049) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const signer = issuer ?? { name, privateKey };
  const content = sequence(
    der(0xa0, integer(2)),
    integer(1),
    ECDSA_WITH_SHA256,
    nameOf(signer.name),
    sequence(yearStart(2020), yearStart(endYear)),
    nameOf(name),
    publicKey.export({ type: 'spki', format: 'der' }),
    der(0xa3, sequence(...extensions)),
  );
  const signature = der(0x03, Buffer.from([0]), sign('sha256', content, signer.privateKey));
  return { name, privateKey, raw: sequence(content, ECDSA_WITH_SHA256, signature) };
}

export type ChainFlaw = 'unmarked leaf' | 'unmarked intermediate' | 'not a CA' | 'expired leaf';

/** A chain shaped like Apple's, under a root of its own. */
export function makeSigningChain(flaw?: ChainFlaw) {
  const other = marker('1.2.840.113635.100.6.99');
  const root = certify('Test Root', [IS_CA]);
  const intermediate = certify(
    'Test Intermediate',
    [
      flaw === 'not a CA' ? other : IS_CA,
      flaw === 'unmarked intermediate' ? other : marker('1.2.840.113635.100.6.2.1'),
    ],
    root,
  );
  const leaf = certify(
    'Test Signing',
    [flaw === 'unmarked leaf' ? other : marker('1.2.840.113635.100.6.11.1')],
    intermediate,
    flaw === 'expired leaf' ? 2021 : undefined,
  );
  return {
    x5c: [leaf, intermediate, root].map(({ raw }) => raw.toString('base64')),
    privateKey: leaf.privateKey,
    rootSha256: createHash('sha256').update(root.raw).digest('hex'),
  };
}
