package demo

import (
	"net/http"

	"github.com/google/uuid"

	"kinstay/dev/demo/landscape"
	"kinstay/internal/api"
)

type demoGuide struct {
	kind  api.GuideKind
	title string
	steps []demoStep
}

type demoStep struct {
	text  string
	photo *landscape.Scene
}

var lakeHouseGuides = []demoGuide{
	{api.GuideKindCheckin, "Check-in", []demoStep{
		{text: "We are the last house on Loon Cove Road. Park on the gravel by the pines, not on the grass: the septic field is under it.", photo: &landscape.Cabin},
		{text: "The key is in the lockbox behind the porch light. Put it back as soon as the door is open."},
		{text: "Switch on the water heater at the breaker marked with blue tape. Hot water takes about 40 minutes."},
		{text: "Wi-Fi: LoonCove\nPassword: blueberry-pancakes"},
		{text: "Only toilet paper goes down the toilet. No wipes, even the flushable kind."},
	}},
	{api.GuideKindCheckout, "Check-out", []demoStep{
		{text: "Strip the beds you used, then wash and dry the sheets and towels."},
		{text: "Run the dishwasher and empty it."},
		{text: "Take everything perishable from the fridge. Ketchup and mustard can stay."},
		{text: "Pull the canoe above the waterline and turn it over."},
		{text: "Close the propane valve on the grill."},
		{text: "Switch off the water heater at the blue breaker."},
		{text: "Take the trash to the transfer station (closed Wednesdays). Bears open anything left outside."},
		{text: "Latch the windows, lock both doors and return the key to the lockbox."},
	}},
	{api.GuideKindOpen, "Opening up", []demoStep{
		{text: "Walk around the house first. Look for fallen limbs, loose shingles and sagging wires."},
		{text: "Take down the shutters and stack them in the shed by number."},
		{text: "Switch on the main breaker. Leave the water heater off."},
		{text: "Close the three drain valves in the crawl space, and every tap."},
		{text: "Prime the pump with two jugs of lake water, then plug it in. It should stop at 50 psi."},
		{text: "Run the hot tap until it stops sputtering. Only then switch on the water heater, or the element burns out."},
		{text: "Check under every sink for drips."},
		{text: "Put new batteries in the smoke and carbon monoxide alarms."},
		{text: "Call Ray to put the dock in. It takes four people and one pair of waders."},
	}},
	{api.GuideKindClose, "Closing up", []demoStep{
		{text: "Book Ray for the dock before the leaves are down.", photo: &landscape.Autumn},
		{text: "Switch off the water heater and unplug the pump."},
		{text: "Open every tap and the three drain valves in the crawl space."},
		{text: "Pour a cup of pink antifreeze into each drain and the toilet."},
		{text: "Empty the fridge and prop its door open."},
		{text: "Take home all food, soap and candles. Mice eat all three."},
		{text: "Put up the shutters and switch off the main breaker."},
	}},
	{api.GuideKindStorm, "Storm", []demoStep{
		{text: "Get everyone off the water at the first thunder."},
		{text: "Put a second line on the sailboat and carry the canoe into the boathouse."},
		{text: "Bring in the porch chairs and the umbrella."},
		{text: "Fill the bathtub and the big pot. The pump stops when the power does."},
		{text: "Charge phones. Lanterns and the radio are on the pantry’s top shelf."},
		{text: "Move cars away from the big pines."},
	}},
	{api.GuideKindCustom, "The sailboat", []demoStep{
		{text: "Life jackets hang in the boathouse. Everyone wears one."},
		{text: "Check that the drain plug is in before you cast off."},
		{text: "Keep to the middle of the cove on the way out. There are rocks off the point.", photo: &landscape.Lake},
		{text: "Let the sail dry before you put its cover on."},
	}},
}

var skiCabinGuides = []demoGuide{
	{api.GuideKindCheckin, "Check-in", []demoStep{
		{text: "Park facing downhill and clear of the roof, which sheds snow without warning.", photo: &landscape.Snow},
		{text: "Turn the thermostat up from 50° to 68°."},
		{text: "Open the main water valve, the red lever under the stairs."},
		{text: "Skis and boots stay in the mudroom."},
	}},
	{api.GuideKindCheckout, "Check-out", []demoStep{
		{text: "Let the stove burn out. Ashes go in the metal bucket, outside on the snow."},
		{text: "Refill the wood box for the next people."},
		{text: "Close the main water valve and open the kitchen tap."},
		{text: "Set the thermostat to 50°. Never switch it off."},
	}},
}

func (s *seeder) seedGuides() {
	s.createGuides(maja, s.lakeHouse, lakeHouseGuides)
	s.createGuides(per, s.skiCabin, skiCabinGuides)
}

func (s *seeder) createGuides(author Login, target api.Property, guides []demoGuide) {
	for _, guide := range guides {
		input := api.GuideInput{Kind: guide.kind, Title: guide.title}
		for _, step := range guide.steps {
			inputStep := api.GuideStep{ID: uuid.New(), Text: step.text}
			if step.photo != nil {
				inputStep.PhotoKey = &s.uploadPictures(author, *step.photo)[0]
			}
			input.Steps = append(input.Steps, inputStep)
		}
		s.sendJSON(author, http.MethodPost, "/properties/"+target.ID.String()+"/guides", input, nil)
	}
}
