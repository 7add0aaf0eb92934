/**
 * @file The hosted moon phase source, with real axios, against an HTTP server on loopback.
 */

import {once} from 'node:events';
import {createServer} from 'node:http';
import {text as readText} from 'node:stream/consumers';
import axios from 'axios';
import {
    createHostedMoonPhaseSource,
    USNO_ORIGIN,
} from '../../../service-layer/device/hostedMoonPhaseSource';
import {flushPromises} from '../testServices';

const LOOPBACK_ADDRESS = '127.0.0.1';
const DATE = '2024-05-02';
const PHASE_DATA = [
    {year: 2024, month: 5, day: 8, time: '03:22', phase: 'New Moon'},
    {year: 2024, month: 5, day: 15, time: '11:48', phase: 'First Quarter'},
    {year: 2024, month: 5, day: 23, time: '13:53', phase: 'Full Moon'},
    {year: 2024, month: 5, day: 30, time: '17:13', phase: 'Last Quarter'},
    {year: 2024, month: 6, day: 6, time: '12:38', phase: 'New Moon'},
    {year: 2024, month: 6, day: 14, time: '05:18', phase: 'First Quarter'},
];

let server;
let host;
let source;
let requests;
let sendResponse;

const buildBody = phasedata => ({
    apiversion: '4.0.1',
    year: 2024,
    month: 5,
    day: 2,
    numphases: phasedata.length,
    phasedata,
});

const changePhase = (index, changes) => PHASE_DATA.with(index, {...PHASE_DATA[index], ...changes});

const setJsonResponse = (body, {status = 200, headers} = {}) => {
    sendResponse = response =>
        response
            .writeHead(status, {'Content-Type': 'application/json', ...headers})
            .end(JSON.stringify(body));
};

beforeEach(async () => {
    // On Node, axios would send even a loopback request to the environment's proxy.
    process.env.no_proxy = LOOPBACK_ADDRESS;
    requests = [];
    setJsonResponse(buildBody(PHASE_DATA));
    server = createServer(async (request, response) => {
        const {method, url, headers} = request;

        requests.push({method, url, headers, body: await readText(request)});
        sendResponse(response);
    });
    await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
    host = `${LOOPBACK_ADDRESS}:${server.address().port}`;
    source = createHostedMoonPhaseSource({origin: `http://${host}`, userAgent: 'Kokebe'});
});

afterEach(async () => {
    jest.useRealTimers();
    axios.interceptors.request.clear();
    server.closeAllConnections();
    await once(server.close(), 'close');
});

describe('request', () => {
    test('has the Naval Observatory over HTTPS as its production origin', () => {
        expect(USNO_ORIGIN).toBe('https://aa.usno.navy.mil');
    });

    test('is one GET with the date, fixed headers and no body', async () => {
        await source.getPhase(DATE);

        expect(requests).toEqual([
            {
                method: 'GET',
                url: '/api/moon/phases/date?nump=6&date=2024-05-02',
                headers: {
                    accept: 'application/json',
                    'accept-language': 'en',
                    'user-agent': 'Kokebe',
                    'accept-encoding': 'gzip, compress, deflate, br',
                    connection: 'keep-alive',
                    host,
                },
                body: '',
            },
        ]);
    });

    test('is unchanged after a Set-Cookie response', async () => {
        setJsonResponse(buildBody(PHASE_DATA), {headers: {'Set-Cookie': 'visitor=42; Path=/'}});

        await source.getPhase(DATE);
        await source.getPhase(DATE);

        expect(requests[1].headers).not.toHaveProperty('cookie');
        expect(requests[1]).toEqual(requests[0]);
    });

    // Node has no cookie store. React Native has one, and uses it unless withCredentials is false.
    test('disables the native cookie store', async () => {
        const interceptor = jest.fn(config => config);
        axios.interceptors.request.use(interceptor);

        await source.getPhase(DATE);

        expect(interceptor).toHaveBeenCalledWith(expect.objectContaining({withCredentials: false}));
    });
});

describe('valid response', () => {
    test.each(['UTC', 'America/Los_Angeles'])('is read as Universal Time in %s', async timeZone => {
        setTimeZone(timeZone);

        expect(await source.getPhase(DATE)).toEqual({
            moonPhase: 'lastQuarter',
            nextPhaseAt: '2024-05-08T03:22:00.000Z',
            upcomingPhases: [
                {phase: 'new', at: '2024-05-08T03:22:00.000Z'},
                {phase: 'firstQuarter', at: '2024-05-15T11:48:00.000Z'},
                {phase: 'full', at: '2024-05-23T13:53:00.000Z'},
                {phase: 'lastQuarter', at: '2024-05-30T17:13:00.000Z'},
                {phase: 'new', at: '2024-06-06T12:38:00.000Z'},
                {phase: 'firstQuarter', at: '2024-06-14T05:18:00.000Z'},
            ],
        });
    });

    test.each([
        {date: '2024-05-08', firstIndex: 0, moonPhase: 'lastQuarter'},
        {date: '2024-05-09', firstIndex: 1, moonPhase: 'new'},
        {date: '2024-05-16', firstIndex: 2, moonPhase: 'firstQuarter'},
        {date: '2024-05-24', firstIndex: 3, moonPhase: 'full'},
    ])('gives $moonPhase for the start of $date', async ({date, firstIndex, moonPhase}) => {
        setJsonResponse(buildBody(PHASE_DATA.slice(firstIndex)));

        expect(await source.getPhase(date)).toMatchObject({moonPhase});
    });
});

describe('invalid response with status 200', () => {
    test.each([
        ['an error object', {error: 'Invalid date'}],
        ['an empty list', buildBody([])],
        ['null', null],
    ])('rejects %s', async (_, body) => {
        setJsonResponse(body);

        await expect(source.getPhase(DATE)).rejects.toThrow('has no phasedata');
    });

    test('rejects HTML', async () => {
        sendResponse = response =>
            response.writeHead(200, {'Content-Type': 'text/html'}).end('<h1>Maintenance</h1>');

        await expect(source.getPhase(DATE)).rejects.toThrow('has no phasedata');
    });

    test.each([
        ['an unknown first phase name', changePhase(0, {phase: 'Blue Moon'})],
        ['an unknown later phase name', changePhase(5, {phase: 'Blue Moon'})],
        ['phase names out of order', changePhase(1, {phase: 'Last Quarter'})],
        ['phase dates out of order', changePhase(5, {day: 1})],
        ['a repeated phase', [PHASE_DATA[0], ...PHASE_DATA]],
        ['a missing lunar month', [PHASE_DATA[0], PHASE_DATA[5]]],
        ['a malformed time', changePhase(2, {time: 'noon'})],
    ])('rejects %s', async (_, phaseData) => {
        setJsonResponse(buildBody(phaseData));

        await expect(source.getPhase(DATE)).rejects.toThrow('is not a sequence of phases');
    });

    test.each(['2024-04-02', '2024-05-09'])('rejects phases that do not follow %s', async date => {
        await expect(source.getPhase(date)).rejects.toThrow('is not a sequence of phases');
    });
});

describe('failure', () => {
    test.each([429, 500])('rejects status %i without a retry', async status => {
        setJsonResponse(buildBody(PHASE_DATA), {status});

        await expect(source.getPhase(DATE)).rejects.toMatchObject({status});
        expect(requests).toHaveLength(1);
    });

    test('rejects a connection dropped before the response', async () => {
        sendResponse = response => response.destroy();

        await expect(source.getPhase(DATE)).rejects.toMatchObject({code: 'ECONNRESET'});
    });

    test('rejects a connection dropped during the body', async () => {
        sendResponse = response => response.write('{"phasedata":[', () => response.destroy());

        await expect(source.getPhase(DATE)).rejects.toThrow('aborted');
    });

    test('times out at 8 seconds', async () => {
        jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
        sendResponse = () => {};
        const onRejected = jest.fn();
        const settled = source.getPhase(DATE).catch(onRejected);
        await once(server, 'request');

        jest.advanceTimersByTime(7999);
        await flushPromises();
        expect(onRejected).not.toHaveBeenCalled();

        jest.advanceTimersByTime(1);
        await settled;
        expect(onRejected).toHaveBeenCalledWith(
            expect.objectContaining({message: 'timeout of 8000ms exceeded'}),
        );
    });
});
