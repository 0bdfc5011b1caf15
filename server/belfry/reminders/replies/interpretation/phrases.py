"""Regular expressions for whole phrases, matched against standard tokens joined by spaces."""

from belfry.reminders.replies.interpretation.tokens import APPROVAL, HEART, SEPARATOR, SMILE


def join_alternatives(*patterns: str) -> str:
    return f"({'|'.join(patterns)})"


# Phrases that can accompany any answer.

RELATIVE = (
    "(mum|mom|mam|ma|mummy|mommy|mama|mother|dad|daddy|papa|pa|pop|pops|father|nan|nana|nanna|nanny|gran|granny"
    "|grandma|grandad|granddad|grandpa|gramps|aunt|auntie|aunty|uncle|son|sis|bro)"
)
ENDEARMENT = (
    "(my )?(love|lovey|lovely|dear|dearest|dearie|darling|darlin|sweetheart|sweetie|sweet|sweetpea|honey|hun"
    "|hon|pet|petal|poppet|duck|chuck|hen|babe|babes|baby|angel|treasure|sunshine|kiddo|mate|m8|pal|buddy"
    "|bud|dude|man|bruv|fam|boss|coach|doc|sir|maam|guys|team|everyone|mija|mijo|beta|habibi)|my (boy|girl)"
)
GREETING = "(hi|hello|hey|hiya|heya|yo|hola)( there| all)?|(good )?morning|good (afternoon|evening|day)"
GRATITUDE = join_alternatives(
    "(many )?(thanks|thank you)( (so|very) much| a (lot|million|bunch)| again| kindly| all)?"
    "( for (the |your )?(reminder|reminders|nudge|text|message|heads up)"
    "| for (reminding|checking|asking|letting me know|thinking of me|checking (in|on me))( me)?)?",
    "(much )?appreciated|(i )?appreciate (it|you|the reminder)|(god )?bless( you)?",
)
FAREWELL = join_alternatives(
    "(i )?love (you|yes)( too| lots| loads| all)?|(lots of|much|with|all my) love( from)?|love from|ily|hugs",
    "(kind |kindest |best |warm |with )?regards|best( wishes)?|all the best|(yours )?(sincerely|faithfully)",
    "bye|take care|(good )?night|goodnight|ttyl|(speak|talk|chat)( to you)? (soon|later)",
    "see (you|yes) (soon|later)|have a (good|nice|great|lovely) (day|one|evening|night|weekend)",
    "x+|(xo)+x?",
)
COURTESY = join_alternatives(SEPARATOR, RELATIVE, ENDEARMENT, GREETING, GRATITUDE, FAREWELL)
APOLOGY = "(i am )?(so |very |really )?sorry"
FRIENDLY_EMOJI = join_alternatives(HEART, SMILE)

# A person before a phrase is its subject, unless the phrase is a clause or the person is being addressed.

PERSON = f"{RELATIVE}|doc|coach|boss|baby|kiddo|boy|girl|man|mate|team|everyone"
CLAUSE = f"(i|we|it|that|they|all|yes) .*|yes|done|{APPROVAL}"
TOKENS_BEFORE_ADDRESSEE = frozenset(("hi", "hello", "hey", "hiya", "morning", "thanks", "you"))

# Confirmations. completions.py has those that name the action.

REPLY_NUMBER = "(# |number )?[0-9]{1,4}"
REPLY_NUMBERS = f"{REPLY_NUMBER}(( ,)?( and| \\+)? {REPLY_NUMBER})*"
CLOCK_TIME = "([0-9]{1,2}([:.][0-9]{2})?( am| pm| oclock)?|noon|midday)"
DAY = join_alternatives(
    "today|tonight|tomorrow|(this|next) (week|weekend|morning|afternoon|evening)|in the morning",
    "(on |this |next )?((mon|tues|wednes|thurs|fri|satur|sun)day|mon|tues?|weds?|thurs?|fri|sat|sun)",
)
# Beside words, as in "love you ❤️", a heart is only affection.
BARE_HEART = f"{HEART}( ({FRIENDLY_EMOJI}|x+))*"
ACKNOWLEDGEMENT = join_alternatives(
    APPROVAL,
    "yes( please| indeed)?|ok( then| doke| dokey| dokie| doki)?",
    "sure( thing)?|of course",
    "absolutely|definitely|certainly|affirmative|indeed|you bet|thumbs up|tick|check|all (good|ok|set)",
    "(i )?got (it|that|them|the message|your message)|(message )?(received|understood)|noted|acknowledged",
    "roger that|copy( that)?",
)
AFFIRMATIVE = join_alternatives(
    ACKNOWLEDGEMENT,
    "done please|sure (did|have)|(i |we )?(can )?confirm|(it is |that is |all )?confirmed|confirming",
)
NUMBERED_CONFIRMATION = join_alternatives(
    f"(done|yes|ok|confirm|confirmed|{APPROVAL})( ,)? {REPLY_NUMBERS}",
    f"{REPLY_NUMBERS}( ,)?( is| are)?( both)? done",
)
PRAISE = "(great|good|perfect|lovely|brilliant|brill|fab|super|excellent|wonderful|awesome|cool|grand|fine)"
CONFIRMATION_FILLER = join_alternatives(
    FRIENDLY_EMOJI,
    PRAISE,
    f"{APOLOGY}( for the (delay|late reply)|( ,)?( i)? forgot to (reply|say|text|tell you))",
    "oh|ah|lol|haha|nice one|no (problem|worries|bother)|(do not|not to|no need to) worry|all (is )?well",
)
AGREEMENT = join_alternatives(
    f"(that is|it is|that sounds|sounds|that will be|that time is|still) ({PRAISE}|ok)( (for|with|by) me)?",
    "(that |that time |it )(still )?(works|suits)( for)?( me| us)?|(works for|suits) (me|us)|perfect",
)
ATTENDANCE = join_alternatives(
    AGREEMENT,
    "((i |we )?(will|shall)|well)( both| all| definitely)? "
    f"(be there|be coming|be attending|attend|come)( {DAY})?",
    f"((i am|we are|were) )?(still |definitely )?(coming|attending)( {DAY})?",
    "(i am|we are|were) (in|going|there)|going|count (me|us) in|(i |we )?accept|accepted|c",
    "(i |we )?can (come|attend|make it|make that|be there)|(i am )?on my way|omw|wouldnt miss it",
    f"((i |we )?will )?see (you|yes)( all)? (then|there|{DAY})",
    "(i am |i )?(looking|look) forward to (it|seeing you)",
    "(i |i would like to )?(confirm|confirming) (my|the|our) (appointment|booking|attendance)",
    f"(appointment|booking) confirmed|(confirmed|confirming|ok|all good) for {DAY}",
)
ATTENDANCE_FILLER = f"((i |we )?will )?see (you|yes)( {DAY})?( at {CLOCK_TIME}( {DAY})?)?"

# Refusals of an event.

REFUSAL = (
    join_alternatives(
        "no|👎|❌|no can do|count (me|us) out|(i am|we are) out|(i |we )?(must |have to )?decline|declined",
        "(i |we )?(can not|will not be able to|(am |are )?(unable|not able|not going to be able) to)"
        "( (make it|make that|make this one|make|come|attend|go|be there|do it|do that|do))?",
        "(i |we )?will not (make it|be there|be coming|be attending|come|attend)",
        "(i am |we are )?(not (coming|going|attending|available|going to make it)|unavailable)",
        "(i |we )?(will )?(have|need|want|would like) to (cancel|pass|miss it|miss this one)|i will pass",
        "((i |we )?(will )?(have|need|want|would like) to )?"
        "cancel (it|(my|the|our|this) (appointment|booking))",
    )
    + f"( {DAY}| this time| after all| anymore)?"
)
NUMBERED_REFUSAL = "no [0-9]{1,2}"
REFUSAL_FILLER = join_alternatives(
    APOLOGY,
    FRIENDLY_EMOJI,
    "please|oh|ah|but|unfortunately|sadly|(i am )?afraid( not)?|not this time|[🙁☹😞😔😢]",
)

# A backup's answers.

OFFER = "((i |we )?(will|shall|can)|let me)"
CHECKED_PERSON = f"(him|her|them|it|{RELATIVE})"
TAKE_OVER = (
    join_alternatives(
        f"{OFFER} (go and |go )?(check|look|check in|look in)( on {CHECKED_PERSON})?",
        f"{OFFER} (call|ring|phone|try|visit)( {CHECKED_PERSON})?",
        f"{OFFER} give {CHECKED_PERSON} a (call|ring)|{OFFER} (go|pop|head)( round| over| in)?",
        f"(i am |we are )?(checking( on {CHECKED_PERSON})?|(calling|ringing|phoning)( {CHECKED_PERSON})?)",
        "(i am )?(on it|on my way|(going|heading) (round|over))|omw",
        "will do|(i|we) will|leave it (to|with) me",
    )
    + "( now| right now| right away| straight away)?"
)
BACKUP_REFUSAL = "no|👎|❌|no can do|(i |we )?can not( check| go| do it)?( today| tonight| now| right now)?"

# Snoozes.

MINUTES_BY_UNIT = {"minutes": 1, "hours": 60}
MINUTES_BY_IDIOM = {
    "half an hours": 30,
    "half hours": 30,
    "quarter of an hours": 15,
    "an hours and a half": 90,
}
NUMBERS_BY_WORD = {
    **{
        "a": 1,
        "an": 1,
        "one": 1,
        "two": 2,
        "a couple of": 2,
        "a couple": 2,
        "three": 3,
        "four": 4,
        "five": 5,
    },
    **{"ten": 10, "fifteen": 15, "twenty": 20, "thirty": 30, "forty five": 45, "forty": 40},
}
QUANTITY = join_alternatives("[0-9]{1,4}", *NUMBERS_BY_WORD)
DURATION = join_alternatives(*MINUTES_BY_IDIOM, f"{QUANTITY}( more)? (minutes|hours)")
DELAY = (
    f"((a bit |a little )?later( on)?|in a (bit|while|little while|mo|sec)|in (about |another )?{DURATION})"
)
SNOOZE_REQUEST = join_alternatives(
    f"snooze( it| this)?(( for)? {DURATION}| {DELAY})?",
    f"(remind|ask|text|ping|nudge|try|tell)( me)?( again)? {DELAY}|remind me again",
)
NUMBERED_SNOOZE = f"snooze( ,)? {REPLY_NUMBERS}"
POSTPONEMENT = join_alternatives(
    f"((i )?will (do|(do|take) (it|them|that)) )?{DELAY}",
    f"(give me |another )?{DURATION}",
)
SNOOZE_FILLER = join_alternatives(
    APOLOGY,
    FRIENDLY_EMOJI,
    APPROVAL,
    "please|ok|yes|not (right |just )?(now|yet)|(i am )?busy( right)?( now)?",
)

# Opt-outs and opt-ins.

MESSAGES = (
    "(all |any more )?(of )?(these |those |the |your |this |my |any |any more |anymore |more |further )?"
    "(texts|text messages|messages|reminders|emails|calls|notifications|alerts|sms|spam|junk)"
)
RECIPIENT = "(me|us|(this|my) (number|phone|address|email))"
PERMANENTLY = "( again| ever again| anymore| any more| any longer)?"
MAILING_LIST = (
    f"((this|your|the|these|all)( mailing| contact| text| reminder)? (list|lists|service)|{MESSAGES})"
)
STOP_COMMAND = join_alternatives(
    "(stop|quit) (texting|messaging|emailing|calling|ringing|phoning|contacting|reminding|spamming)"
    f"( {RECIPIENT})?",
    f"(stop|quit) sending( me| us)?( {MESSAGES}| these| this| them| those|( this)? (stuff|crap|rubbish))?"
    f"( to {RECIPIENT})?",
    f"(stop|end|cancel|turn off|switch off|discontinue|stop with) {MESSAGES}( to {RECIPIENT})?",
    f"(remove|delete|unsubscribe) {RECIPIENT}( (from|off) ({MAILING_LIST}|this|these))?",
    f"take {RECIPIENT} off(( of)? ({MAILING_LIST}|this|these))?|opt me out|leave me alone|lose my number",
    f"unsubscribe( from {MAILING_LIST}| all)?|opt( ,)? out( of {MAILING_LIST})?",
    "stop( all| everything| this| these)?",
)
OPT_OUT_REQUEST = join_alternatives(
    "end|cancel|quit|revoke|remove|(i )?(revoke|withdraw)( my)? consent|(i am )?opting out|i opt out",
    f"((can|could|would|will) you (please )?)?{STOP_COMMAND}",
    "i (want|wish|would like) to (unsubscribe|opt out|be removed|be unsubscribed)"
    f"( (from|of) {MAILING_LIST})?",
    f"i (want|wish|would like) (to stop (getting|receiving) {MESSAGES}|{MESSAGES} to stop)",
    f"(do not|never)( ever)? (text|message|email|contact) {RECIPIENT}{PERMANENTLY}",
    f"(do not|never) (text|message|email|contact|call( {RECIPIENT})?) (again|anymore|any more)",
    "do not contact",
    f"do not send( me)? ({MESSAGES}|these|any more of these){PERMANENTLY}",
    f"(i )?(do not|no longer) (want|wish|need)( to (get|receive))? {MESSAGES}( from you)?{PERMANENTLY}",
    f"(i )?(do not|no longer) (want|wish) to (get|receive) (these|this|them){PERMANENTLY}",
    f"no (more|further) {MESSAGES}",
    "(i think )?((you have|you have got|you got|this is|it is|you are texting) )?(the |a )?"
    "wrong (number|person|#|no|phone number|email|email address)",
)
OPT_OUT_FILLER = join_alternatives(
    APOLOGY,
    "ok|please|kindly|just|(right )?now|immediately|i said|enough|goodbye|(i am )?not interested|[🛑✋🚫⛔]",
    "i do not know (you|who you are|who this is)|this (is not|isnt) (?!the$|a$)[a-z]+|and",
)
OPT_IN_REQUEST = join_alternatives(
    "unstop|subscribe|resubscribe|opt( ,)?( me)?( back)? in",
    f"(start|restart|resume)( {MESSAGES}| (texting|messaging|reminding) me)?( again)?",
    f"turn {MESSAGES} back on",
)
OPT_IN_FILLER = join_alternatives(APOLOGY, FRIENDLY_EMOJI, "please|yes")
HELP_REQUEST = "help|info"
