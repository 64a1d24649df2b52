const SIDE = 'Last Sale,Net,Bid,Ask,Volume,IV,Delta,Gamma,Open Interest';

export const CBOE_DATE = 'January 5, 2027 at 3:00 PM EST';

/** A made-up company in the layout that Cboe's page saves. The last row is adjusted. */
export const CBOE_CSV = `
"Alphabet Soup, Inc.",Last: 100.25,Change:  -0.5
"Date: ${CBOE_DATE}",Bid: 100.2,Ask: 100.3,Size: 2*3,"Volume: 1,234,567"
Expiration Date,Calls,${SIDE},Strike,Puts,${SIDE}
Fri Mar 19 2027,ABC270319C00085000,16,0,16.1,16.4,0,0.3,0.9,0.01,7,85.00,ABC270319P00085000,1,0,0.95,1.05,4,0.3,-0.1,0.01,1200
Fri Mar 19 2027,ABC270319C00112500,2,0,1.8,1.9,0,0.3,0.2,0.01,8,112.50,ABC270319P00112500,13,0,13.1,13.6,0,0.3,-0.8,0.01,0
Fri Mar 19 2027,ABC1270319C00085000,0,0,40,44,0,0,0,0,1,85.00,ABC1270319P00085000,0,0,0,0.05,0,0,0,0,2
`;
