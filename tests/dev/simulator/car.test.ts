import { connectSimulator } from './connect-simulator';

// Engine speed (2 bytes), gear (1 byte) and manifold pressure (a float).
const LIST_HEX = '02D0012400 01D000F39A 04D00098CC 00';
const UPLOAD_HEX = `3E02 B001E700 0010 ${LIST_HEX}`;
const POLL_HEX = '3E04 B001E700 FFFF';

describe('simulated car in mode 22', () => {
  it('sends engine values big-endian', async () => {
    const { simulator, sendRequest } = await connectSimulator();
    simulator.setVariable('engineRpm', 3000);
    simulator.setVariable('knock1Degrees', -2);

    expect(await sendRequest('22F40C200A')).toEqual(['62F40C2EE0200AFF38']);
  });

  it('sends transmission values little-endian', async () => {
    const { simulator, sendRequest } = await connectSimulator();
    simulator.setVariable('transmissionCelsius', 90);

    expect(await sendRequest('222104', 'transmission')).toEqual(['6221045A00']);
  });

  it('sends scripted bytes for an identifier that it lacks', async () => {
    const { simulator, sendRequest } = await connectSimulator();
    simulator.engine.setRawBytes('ABCD', '01 02 03');

    expect(await sendRequest('22ABCD')).toEqual(['62ABCD010203']);
  });

  it('leaves an omitted identifier out of a positive reply', async () => {
    const { simulator, sendRequest } = await connectSimulator();
    simulator.engine.omitIdentifier('F40C');

    expect(await sendRequest('22F40C210F')).toEqual(['62210F0003']);
  });

  it('refuses a request that holds no supported identifier', async () => {
    const { sendRequest } = await connectSimulator();

    expect(await sendRequest('22ABCD')).toEqual(['7F2231']);
  });

  it('refuses a whole request for one refused identifier', async () => {
    const { simulator, sendRequest } = await connectSimulator();
    simulator.engine.refuseIdentifier('F40C', 0x33);

    expect(await sendRequest('22210FF40C')).toEqual(['7F2233']);
  });

  it('refuses a 3-byte identifier as malformed', async () => {
    const { sendRequest } = await connectSimulator();

    expect(await sendRequest('22F40C00')).toEqual(['7F2213']);
  });

  it('sends the reply after a pending response', async () => {
    const { simulator, sendRequest } = await connectSimulator();
    simulator.engine.setResponsePending(300);

    expect(await sendRequest('22210F')).toEqual(['7F2278', '62210F0003']);
  });

  it('is silent with the ignition off', async () => {
    const { simulator, sendRequest } = await connectSimulator();
    simulator.setIgnition(false);

    expect(await sendRequest('22210F')).toEqual([]);
  });

  it('repeats its values while the drive is frozen', async () => {
    const { simulator, sendRequest } = await connectSimulator();
    simulator.startPull();
    simulator.setDriveFrozen(true);

    expect(await sendRequest('22F40C')).toEqual(await sendRequest('22F40C'));
  });

  it('records the rounded value that it sent', async () => {
    const { simulator, sendRequest } = await connectSimulator();
    simulator.setVariable('engineRpm', 3000.3);
    const sentValues = simulator.recordSentValues();

    await sendRequest('22F40C');

    expect(sentValues).toMatchObject([
      { identifierHex: 'F40C', dataHex: '2EE1', value: 3000.25 }
    ]);
  });
});

describe('simulated car in mode 3E', () => {
  it('answers a poll with the listed values, little-endian', async () => {
    const { simulator, sendRequest } = await connectSimulator();
    simulator.setVariable('engineRpm', 3000);
    simulator.setVariable('manifoldKpa', 0.5);

    expect(await sendRequest(UPLOAD_HEX)).toEqual(['7E0010']);
    expect(await sendRequest(POLL_HEX)).toEqual(['7EB80B030000FA43']);
  });

  it('joins the chunks of a 3E 32 upload, and reads unknown RAM as zeros', async () => {
    const { simulator, sendRequest } = await connectSimulator();
    simulator.setMode3ePatch('3E32');

    await sendRequest('3E32 B001E700 0007 01D000F39A 02D0');
    await sendRequest('3E32 B001E707 0004 FFFFFF 00');

    expect(await sendRequest('3E33 B001E700')).toEqual(['7E030000']);
  });

  it.each(['none', '3E32'])('refuses 3E 02 with patch %s', async patch => {
    const { simulator, sendRequest } = await connectSimulator();
    simulator.setMode3ePatch(patch);

    expect(await sendRequest(UPLOAD_HEX)).toEqual(['7F3E13']);
  });

  it('forgets the list when the ignition is cycled', async () => {
    const { simulator, sendRequest } = await connectSimulator();
    await sendRequest(UPLOAD_HEX);

    simulator.setIgnition(false);
    simulator.setIgnition(true);

    expect(await sendRequest(POLL_HEX)).toEqual(['7E']);
  });
});
