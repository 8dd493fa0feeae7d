import { squash } from '../rows/words';

// One chain between each pair of semicolons: its name, then after "=" any other forms in which its receipts give it,
// such as a web address or a slogan.

/** Names that mean nothing else, wherever they stand. */
const DISTINCTIVE = `
  Walmart = Save money live better, Walmart Supercenter; Sam's Club; Costco = Costco Wholesale; BJ's Wholesale Club = BJs Wholesale, bjs.com; Kroger; Ralphs; Fred Meyer;
  King Soopers;
  Dillons; Harris Teeter; Mariano's; Pick 'n Save; Food 4 Less; Ruler Foods; Safeway = Ingredients for life; Albertsons; Jewel-Osco; Randalls; Tom Thumb;
  Pavilions; Haggen; Andronico's; United Supermarkets; Balducci's; Kings Food Markets; Publix = Where shopping is a pleasure;
  Wegmans; Hy-Vee; Meijer; Whole Foods Market = Whole Foods, wfm.com, Americas healthiest grocery; Trader Joe's;
  WinCo Foods = WinCo; Stop & Shop = Stop and Shop; Food Lion; Hannaford; Giant Eagle; Market District; ShopRite; Price Rite;
  Price Chopper; Market Basket; Winn-Dixie; Harveys Supermarket; Fresco y Mas; Piggly Wiggly; Save A Lot; Grocery Outlet;
  Smart & Final = Smart and Final; Stater Bros.; Save Mart; FoodMaxx; Raley's; Nob Hill Foods; Gelson's; Bristol Farms; Erewhon;
  Vallarta Supermarkets; Northgate Market = Northgate Gonzalez; Cardenas Markets; Superior Grocers; 99 Ranch Market = 99 Ranch;
  Mitsuwa; Uwajimaya; Nijiya Market; Seafood City; Patel Brothers; Lotte Plaza;
  Schnucks; Dierbergs; Lunds & Byerlys; Coborn's; Fareway; Festival Foods; Woodman's; Sendik's; Heinen's; Brookshire's;
  Brookshire Brothers; Super 1 Foods; Rouses; Lowes Foods; Food City; Bashas'; Harmons; Natural Grocers; The Fresh Market;
  Fresh Thyme; Earth Fare; New Seasons Market; PCC Community Markets; Metropolitan Market; Central Market; Fiesta Mart; Sedano's;
  Key Food; Foodtown; C-Town Supermarkets; Gristedes; D'Agostino; Morton Williams; Fairway Market; Food Bazaar; Stew Leonard's;
  Roche Bros.; Redner's; Family Fare; Amazon Fresh; Foodland; Times Supermarket; MOM's Organic Market; Berkeley Bowl;
  Mollie Stone's; Lazy Acres; Rosauers; Reasor's; Shop 'n Save; Pathmark; Restaurant Depot; Gordon Food Service;
  Walgreens; Duane Reade; Rite Aid; Bartell Drugs; Longs Drugs; Kinney Drugs;
  Discount Drug Mart; Dollar General; Dollar Tree; Family Dollar; 99 Cents Only; Five Below; Big Lots; 7-Eleven; Circle K; QuikTrip;
  Kwik Trip; Sheetz; RaceTrac; Cumberland Farms; Buc-ee's; Flying J; Kmart; World Market; Total Wine; BevMo;
  The Home Depot = Home Depot; Menards; Ace Hardware; Harbor Freight; Tractor Supply; Best Buy; Office Depot; OfficeMax; PetSmart; Petco;
  Kohl's; Macy's; JCPenney; Nordstrom; T.J. Maxx; Marshalls; HomeGoods; Old Navy; Hobby Lobby; Barnes & Noble; Bed Bath & Beyond;
  Bath & Body Works; Sephora; Ulta Beauty; AutoZone; GameStop; Dick's Sporting Goods; Toys R Us; McDonald's; Burger King; Wendy's;
  Taco Bell; Chick-fil-A; Panera Bread; Five Guys; Panda Express; Popeyes; In-N-Out; Jack in the Box; Whataburger; Dairy Queen;
  Pizza Hut; Papa John's; Little Caesars; Jimmy John's; Jersey Mike's; Shake Shack; Olive Garden; Applebee's; Red Robin; Red Lobster;
  Outback Steakhouse; Texas Roadhouse; Cracker Barrel; Waffle House; Buffalo Wild Wings; The Cheesecake Factory; Johnny Rockets`;

/** Names that are short, or are also words, people, places or brands on a shelf. */
const AMBIGUOUS = `
  Target = Expect more pay less, Target Circle, informtarget; ALDI; Lidl; H-E-B; QFC; Vons; ACME = Acme Markets; Shaw's; Star Market;
  Carrs; Giant = Giant Food; Martin's; Tops = Tops Markets, Tops Friendly Markets; Big Y; Weis = Weis Markets; Ingles = Ingles Markets; Cub = Cub Foods;
  Smith's = Smiths Food, Smiths Marketplace, Smiths Rewards; Fry's = Frys Food, Frys Marketplace, Frys VIP; CVS = CVS pharmacy, ExtraCare;
  Lucky = Lucky Supermarkets; Bel Air; City Market; Metro Market; Baker's; Gerbes; Foods Co; Market Street; Market 32; Shoppers; Marc's;
  Sprouts = Sprouts Farmers Market; Harps; Homeland; IGA; BI-LO; H Mart; El Super; Macey's; Wawa; Speedway; Casey's = Caseys General; Pilot; Shell; Chevron; Exxon; Lowe's; IKEA;
  Ross = Dress for less, Ross Stores; Staples; Michaels; Sears; REI; Starbucks = Starbucks Coffee; Dunkin'; Subway; Chipotle; KFC;
  Arby's; Sonic; Domino's; Denny's; IHOP; Chili's`;

/** Owners, whose name and web address are printed on the receipts of their other chains. */
export const OWNERS = ['Kroger', 'Albertsons', 'Safeway', 'Walgreens', 'CVS', 'Walmart', 'H-E-B', 'Giant Eagle'];

export type ChainForm = { name: string; form: string; isAmbiguous: boolean };

function formsOf(list: string, isAmbiguous: boolean): ChainForm[] {
  return list.split(';').flatMap((chain) => {
    const [name = '', ...others] = chain.split(/[=,]/).map((part) => part.trim());
    return [
      { name, form: squash(name), isAmbiguous },
      ...others.map((other) => ({ name, form: squash(other), isAmbiguous: false })),
    ];
  });
}

export const CHAIN_FORMS = [...formsOf(DISTINCTIVE, false), ...formsOf(AMBIGUOUS, true)];
