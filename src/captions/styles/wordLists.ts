const setOf = (words: string): ReadonlySet<string> => new Set(words.trim().split(/\s+/));

/** Words too common to be what a caption is about. English words under four letters never are. */
export const COMMON_WORDS = setOf(`
  about actually after again already also always another anything basically because been before being between
  could didn't does doesn't doing don't each even every everything from going gonna have having here into isn't
  it's just know like many maybe more much okay only other over really should some something still such than
  that that's their them then there there's these they they're thing things think this those though through
  very want wanna we're well were what what's when where which while will with won't would yeah you're your
  අපි අපිට අපට අපේ මම මට මගේ ඔයා ඔයාට ඔයාගේ ඔයාලා ඔයාලට ඔයාලගේ ඔබ ඔබට ඔබේ එයා එයාට එයාගේ ඔහු ඔහුගේ ඇය ඇයගේ ඔවුන්
  මේ මේක මේකේ මේවා ඒ ඒක ඒකේ ඒවා ඒත් අර එය මෙය මෙම එම එක එකක් එකේ එකට සහ හා හෝ නම් නිසා හින්දා ගැන වගේ සඳහා සමඟ එක්ක
  විසින් පිළිබඳ පිළිබඳව ලෙස අතර තුළ තමයි කියලා කියල කියන කියන්නේ කියන්න තියෙනවා තියෙන තියෙන්නේ තිබෙනවා ඉන්නවා ඉන්න
  කරනවා කරන්න කරන කරලා කරන්නේ කළා වෙනවා වෙන්න වෙලා වුණා ඇත ඇති නැහැ නෑ නැති නෙමෙයි ඕනේ ඕන පුළුවන් ඉතින් හැබැයි නමුත්
  දැන් එතකොට ඊට පස්සේ එහෙම මෙහෙම හරි ගොඩක් ටිකක් තව විතරක්
`);

export const NUMBER_WORDS = setOf(`
  zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen
  eighteen nineteen twenty thirty forty fifty sixty seventy eighty ninety hundred hundreds thousand thousands
  million millions billion billions lakh lakhs half double triple percent first third
  බින්දුව විසි තිස් හතළිස් හතලිස් පනස් හැට හැත්තෑ අසූ අනූ දස සියයට ලක්ෂ කෝටි මිලියන බිලියන පළමු පළවෙනි දෙවැනි දෙවෙනි
  තුන් තුන්වැනි තුන්වෙනි
`);

/** These take endings such as -ක් and -යි. එක is left out: in speech it is far more often "the" than "one". */
export const SINHALA_NUMBER_STEMS = setOf(`
  දෙක තුන හතර පහ හය හත අට නවය නමය දහය එකොළහ දොළහ දහතුන දාහතර දහහතර පහළොව දහසය දාසය දාහත දහඅට දහනවය විස්ස තිහ
  හතළිහ හතලිහ පනහ හැට හැත්තෑව අසූව අනූව සීය සියය දෙසීය තුන්සීය හාරසීය පන්සීය දහස දාහ දෙදාහ පන්දාහ ලක්ෂය කෝටිය මිලියනය
  බිලියනය භාගය
`);

export const QUESTION_WORDS = setOf(`
  what what's why how when where where's who who's whom whose which
  ඇයි කවුද කාටද කාගෙද කාගේද මොකක්ද මොකද්ද මොකද මොනවද මොනවාද මොන මොකටද කොහොමද කොහේද කොහෙද කොහාටද කවදාද කවද්ද කීයද
  කීයක් කීයක්ද කීයටද කොච්චර කොච්චරද කොපමණ කුමක්ද කෙසේද නේද
`);
