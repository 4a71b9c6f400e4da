// Model-labelled rows for what the public data lacks: the short questions that
// people write by hand, and study questions that use weather or calendar words.

/** Each "{a|b}" stands for each of its alternatives. */
const TEMPLATES = {
  weather: [
    '{weather|forecast|temperature|rain|snow|sunny|windy|cold|hot|raining} {today|now|outside|later|tomorrow|here}',
    '{weather|the forecast|todays weather|weather please|weather report|hows the weather}',
    '{is it|will it be} {hot|cold|warm|windy|sunny|cloudy|foggy|humid|freezing|nice|raining|snowing}{| out| today}',
    'will it {rain|snow|hail|storm|freeze|clear up}',
    'how {hot|cold|warm|windy|humid} is it{| outside}',
    '{do i need|should i bring|need} {an umbrella|a coat|a jacket|sunscreen|gloves}',
    '{weather|temperature} in {london|tokyo|berlin|new york}',
    '{london|paris|sydney} weather',
  ],
  calendar: [
    '{my|todays|daily|show my|what is my|whats my|whats on my} {schedule|agenda|calendar|plan}',
    '{any|my|todays|do i have any} {meetings|events|appointments|plans|classes|lectures}{| today}',
    '{next|first|my next|when is my next|when is my first|what time is my} {meeting|event|appointment|class|lecture}',
    'am i {free|busy|available}{| today| now| tonight| at 3| for lunch}',
    '{what is on|whats on|anything on|what do i have|what am i doing|what is planned} {today|tonight|this afternoon|tomorrow}',
  ],
  general: [
    '{what is|what is a|what are|types of|synonym for|opposite of} {rain|snow|wind|fog|hail|cloud|clouds|storm|humidity|temperature|thunder|frost|blizzard|precipitation|calendar|schedule|agenda|meeting|event}',
    '{how does|how do|why does|where does} {rain|snow|wind|fog|hail|clouds|storms} form',
    '{difference between|compare} {rain and hail|fog and mist|heat and temperature|climate and weather|a plan and a schedule}',
    '{normal|average|ideal|highest|lowest} {blood|oven|sea|surface} temperature',
    '{define|types of|what is chemical|what causes} weathering',
    '{who sang|who wrote|who directed} {let it snow|singing in the rain|its raining men|the day after tomorrow}',
    '{why does it|how does it} {rain|snow|hail}',
    '{temperature of|what is the temperature of|how hot is|how cold is} {the moon|mars|venus|space|lava|boiling water|a fridge|the human body|fire|ice|a star}',
    '{weather|what is the weather like|does it rain|temperature} on {mars|venus|jupiter|the moon}',
    'what temperature {does water boil|does water freeze|is a fever|to cook chicken|to bake bread}',
    '{opposite of|synonym for|define|meaning of|what is} {hot|cold|warm|cool|wet|dry|sunny|humid|free|busy}',
    '{|what is |what is the }{gregorian|julian|lunar|roman|chinese} calendar',
    '{|what is }{acid rain|solar wind|absolute temperature|room temperature|a warm front|a weather balloon|the common cold|free trade|a class action|the marshall plan|social class}',
    '{what day is it|what is the date|what time is it}{| today| now}',
    '{hello|hi|good morning|good afternoon|good evening|good night|thank you|thanks|how are you|how are you today|what can you do|help|todays date|where am i|who am i}',
    '{what is my|whats my|my|show my|where is my} {name|age|address|password|phone|location|homework|notes|grade|favorite color}',
    '{am i|are you} {right|wrong|smart|sick|real|ok}',
    '{next|any|todays} {page|question|ideas|tips|news|lesson}',
    '{do i need|should i bring|need} {a visa|a doctor|a gift|help}',
    '{is it|will it be} {true|safe|possible|hard|legal|good|monday|friday}',
    'will it {work|hurt|fit|matter|float}',
    '{i am|i feel} {cold|hot|tired|happy|sad}{| today}',
    '{summarize|explain|main idea of|what is on} {this|the} page',
    '{20|100|32} {c to f|f to c|celsius in fahrenheit|degrees fahrenheit to celsius}',
    'how many {days|hours|weeks|minutes} in a {day|week|month|year}',
  ],
};

function expandTemplate(template) {
  const match = template.match(/\{(.*?)\}/);
  if (!match) {
    return [template];
  }
  return match[1]
    .split('|')
    .flatMap(choice => expandTemplate(template.replace(match[0], choice)));
}

export function createTemplateRows() {
  return Object.entries(TEMPLATES).flatMap(([label, templates]) =>
    templates.flatMap(expandTemplate).map(text => ({ text, label })),
  );
}
