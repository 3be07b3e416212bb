import { identifyTag } from './tagChoice';

const PUBLIC_URL = 'https://revoir.example/';
const identifyUrl = (url) => identifyTag({ url, isWritable: true }, PUBLIC_URL);

test.each([
  'https://revoir.example/t/AAA-7K2Q',
  'HTTPS://REVOIR.EXAMPLE:443/t/aaa-7k2q/?source=nfc',
])('%s is a tag of this service', (url) => {
  expect(identifyUrl(url)).toEqual({ tagCode: 'AAA-7K2Q' });
});

test.each([
  ['https://tags.example/AAA-7K2Q', 'tags.example'],
  ['https://revoir.example:8443/t/AAA-7K2Q', 'revoir.example:8443'],
  ['http://revoir.example/t/AAA-7K2Q', 'revoir.example'],
])('%s is a tag of another origin', (url, host) => {
  expect(identifyUrl(url)).toEqual({ tagCode: 'AAA-7K2Q', foreignUrl: { host, isWritable: true } });
});

test.each(['https://revoir.example/', 'tel:+33639981234'])('%s identifies no tag', (url) => {
  expect(identifyUrl(url)).toBeNull();
});
