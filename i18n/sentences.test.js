import { aMember, anActivity } from '../tests/builders';
import { aFormat } from '../tests/formats';
import { renewalSentence } from './sentences';

test.each(['{{member}}', '$t(app.name)', '<b>Tom & Jerry’s</b>', '$& $1'])(
  'the name %s stays text in a reminder',
  (name) => {
    const sentence = renewalSentence(aFormat(), {
      activity: anActivity({ name }),
      member: aMember(),
      renewal: '2027-01-20',
    });
    expect(sentence).toBe(`${name} for Mia renews on 20 Jan: £40.00`);
  },
);
